import { afterAll } from 'vitest';
import { stopStartedScripts } from './child-process';

afterAll(stopStartedScripts);
