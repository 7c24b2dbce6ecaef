import { runTool } from '../tools';

runTool('eslint', ['.', '--max-warnings', '0', ...process.argv.slice(2)]);
