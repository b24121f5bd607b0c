import { Api, type Route } from './http/route.ts';
import { registerFileRoutes } from './modules/files/files.routes.ts';
import { registerHealthRoutes } from './modules/health/health.routes.ts';
import { registerOrganisationRoutes } from './modules/organisations/organisations.routes.ts';
import { registerPeopleRoutes } from './modules/people/people.routes.ts';
import { registerSessionRoutes } from './modules/sessions/sessions.routes.ts';
import { registerSignupRoutes } from './modules/signup/signup.routes.ts';
import { registerUserRoutes } from './modules/users/users.routes.ts';

export function listRoutes(): Route[] {
  const api = new Api();
  registerFileRoutes(api);
  registerHealthRoutes(api);
  registerOrganisationRoutes(api);
  registerPeopleRoutes(api);
  registerSessionRoutes(api);
  registerSignupRoutes(api);
  registerUserRoutes(api);
  return api.routes;
}
