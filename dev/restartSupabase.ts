import { startSupabase } from './localSupabase';
import { runScript } from './script';

runScript(startSupabase);
