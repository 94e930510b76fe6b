/** Usage: runServerTool.ts MODULE [PATH | OPTION]... Runs a Python module in server/. */
import { PYTHON_EXECUTABLE, resolveUserPath, SERVER_DIRECTORY } from '../dev/paths';
import { runCommand } from './runCommand';

const [moduleName, ...userArguments] = process.argv.slice(2);
const toolArguments = userArguments.map(argument =>
  argument.startsWith('-') ? argument : resolveUserPath(argument),
);
runCommand(PYTHON_EXECUTABLE, ['-m', moduleName, ...toolArguments], { cwd: SERVER_DIRECTORY });
