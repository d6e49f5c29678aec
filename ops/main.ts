import { readdirSync } from 'node:fs';

import { program } from 'commander';

import { Refusal } from '@contracts/refusal';

async function main() {
  program.name('npm run operator --').description("Senkho's operator commands");
  // Each file adds its own commands to the program.
  for (const file of readdirSync(`${__dirname}/commands`)) await import(`./commands/${file}`);
  await program.parseAsync();
}

const formatError = (error: Error) =>
  error instanceof Refusal ? `"${program.args.join(' ')}" was refused: ${error.message}` : error.message;

main().catch((error: Error) => program.error(formatError(error)));
