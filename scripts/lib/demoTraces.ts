import {demoProject} from '@/shared/config/demoProject';

/** What a build's code holds of the demo's project, accounts and emulators. A release holds none. */
export function demoTracesIn(code: string): string[] {
  const {config, password, accounts} = demoProject;
  return [
    'DDR_EMULATORS',
    config.firebase.projectId,
    password,
    ...accounts.map(({email}) => email),
  ].filter(trace => code.includes(trace));
}
