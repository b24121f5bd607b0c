// The logins are JSON so that the app's browser tests can read them too.
import demoLogins from './demo-logins.json' with { type: 'json' };

export const DEMO_PASSWORD = demoLogins.password;
export const DEMO_ACCOUNTS = demoLogins.accounts;
