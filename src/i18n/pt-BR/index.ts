import { account } from './account';
import { auth } from './auth';
import { calendar } from './calendar';
import { colleagues } from './colleagues';
import { common } from './common';
import { dashboard } from './dashboard';
import { entries } from './entries';
import { errors } from './errors';
import { imports } from './imports';
import { onboarding } from './onboarding';
import { payments } from './payments';
import { reminders } from './reminders';
import { scans } from './scans';
import { settings } from './settings';
import { sourceLinking } from './sourceLinking';
import { sources } from './sources';
import { subscription } from './subscription';
import { sync } from './sync';
import { taxReport } from './taxReport';

export const ptBR = {
  account,
  auth,
  calendar,
  colleagues,
  common,
  dashboard,
  entries,
  errors,
  imports,
  onboarding,
  payments,
  reminders,
  scans,
  settings,
  sourceLinking,
  sources,
  subscription,
  sync,
  taxReport,
};
