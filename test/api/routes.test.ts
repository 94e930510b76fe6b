import openapi from '../../server/openapi.json';
import { ROUTES } from './routes';

const describeRoute = (name, isPublic) => `${name} (${isPublic ? 'public' : 'authenticated'})`;

test('the routes match openapi.json', () => {
  const serverRoutes = Object.entries(openapi.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { security }]) =>
      describeRoute(`${method.toUpperCase()} ${path}`, !security),
    ),
  );

  const routes = ROUTES.map(route => describeRoute(route.name, route.isPublic));

  expect(routes.sort()).toEqual(serverRoutes.sort());
});
