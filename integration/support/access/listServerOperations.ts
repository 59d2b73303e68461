import { createHttpApp } from '@tern/server/routes/createHttpApp';
import type { ServiceContext } from '@tern/server/services/context';
import { EVENT_HANDLERS } from '@tern/server/socket/handleEvent';

type Router = ReturnType<typeof createHttpApp>['router'];

function listRoutes(router: Router): string[] {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) {
      return route.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`);
    }
    return 'stack' in handle ? listRoutes(handle as Router) : [];
  });
}

/** Returns the name of every route and socket event that the server registers. */
export function listServerOperations(context: ServiceContext) {
  return [...listRoutes(createHttpApp(context).router), ...Object.keys(EVENT_HANDLERS)];
}
