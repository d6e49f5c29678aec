import { errorFromSql, Refusal } from '@contracts/refusal';

/** 'ok', or the code that a command was refused with. */
export async function outcomeOf(command) {
  try {
    await command;
    return 'ok';
  } catch (error) {
    if (error instanceof Refusal) return error.code;
    throw error;
  }
}

/** Calls a SQL function as any signed-in program can, past the app's and the Edge Function's checks. */
export async function directly(person, name, input) {
  const { data, error, status } = await person.client.rpc(name, { input });
  if (error) throw errorFromSql(error, status);
  return data;
}

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
