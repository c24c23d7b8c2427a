export interface EmulatorAddresses {
  host: string;
  authPort: number;
  firestorePort: number;
  functionsPort: number;
}

/** The contents of app.settings.json. */
export interface ProjectSettings {
  firebase: {
    apiKey: string;
    projectId: string;
    appId: string;
    authDomain: string;
  };
  sentryDsn: string | null;
}

export interface AppConfig extends ProjectSettings {
  emulators: EmulatorAddresses | null;
  demo: boolean;
}

const firebaseKeys = ['apiKey', 'projectId', 'appId', 'authDomain'] as const;

/** The configuration for a real project. Throws unless the settings are complete. */
export function releaseConfig({
  firebase,
  sentryDsn,
}: ProjectSettings): AppConfig {
  const missing = firebaseKeys.filter(key => !firebase[key]);
  if (missing.length > 0) {
    throw new Error(
      `Fill in ${missing.join(', ')} under "firebase" in app.settings.json: see docs/going-live.md.`,
    );
  }
  return {firebase, sentryDsn: sentryDsn || null, emulators: null, demo: false};
}
