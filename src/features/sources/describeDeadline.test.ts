import { buildSource } from '../../../test/builders';
import type { Source } from '../../domain/types';
import { i18n } from '../../i18n';
import { describeDeadline } from './describeDeadline';

test.each<[Partial<Source>, string, string]>([
  [{ deadlineRule: 'daysAfter', deadlineValue: 0 }, 'On the day of the service', 'À vista'],
  [
    { deadlineRule: 'daysAfter', deadlineValue: 30, cutoffDay: 15, adjustToBusinessDay: true },
    '30 days after the service, or the next business day',
    '30 dias após o serviço, ou no dia útil seguinte',
  ],
  [
    { cutoffDay: 15 },
    'Day 10 of the next month, with a cutoff on day 15',
    'Dia 10 do mês seguinte, com fechamento no dia 15',
  ],
  [
    {
      deadlineRule: 'businessDayOfNextMonth',
      deadlineValue: 5,
      deadlineMonthOffset: 2,
      adjustToBusinessDay: true,
    },
    'Business day 5, 2 months later',
    '5º dia útil, 2 meses depois',
  ],
])('describes %j in both languages', (overrides, expectedEnglish, expectedPortuguese) => {
  const source = buildSource(overrides);
  expect(describeDeadline(source, i18n.getFixedT('en', 'sources'))).toBe(expectedEnglish);
  expect(describeDeadline(source, i18n.getFixedT('pt-BR', 'sources'))).toBe(expectedPortuguese);
});
