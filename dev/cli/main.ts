import { runCli } from './run-cli';

void runCli(process.argv.slice(2)).then(({ exitCode, output, diagnostic }) => {
  if (diagnostic) console.error(diagnostic);
  console.log(JSON.stringify(output));
  process.exitCode = exitCode;
});
