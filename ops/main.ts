import { readdirSync } from 'node:fs';

import { program } from 'commander';

async function main() {
  program.name('npm run operator --').description("Senkho's operator commands");
  // Each file adds its own commands to the program.
  for (const file of readdirSync(`${__dirname}/commands`)) await import(`./commands/${file}`);
  await program.parseAsync();
}

main().catch((error: Error) => program.error(error.message));
