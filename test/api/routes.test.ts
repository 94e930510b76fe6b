import openapi from '../../server/openapi.json';
import { ROUTES } from './routes';

const getRouter = (routeName: string) => routeName.split('/')[1];

const serverRoutes = Object.entries(openapi.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { security }]) => ({
    name: `${method.toUpperCase()} ${path}`,
    isPublic: !security,
  })),
);

test.each([...new Set(ROUTES.map(route => getRouter(route.name)))])(
  'the routes under /%s match openapi.json',
  router => {
    const describeRoutes = routes =>
      routes
        .filter(route => getRouter(route.name) === router)
        .map(route => `${route.name} (${route.isPublic ? 'public' : 'authenticated'})`)
        .sort();

    expect(describeRoutes(ROUTES)).toEqual(describeRoutes(serverRoutes));
  },
);
