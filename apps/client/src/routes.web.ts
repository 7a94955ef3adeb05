/** Browsers fetch each route's code when it is first shown. This must match `asyncRoutes` in app.json. */
export const routeContext = require.context('./app', true, /\.tsx$/, 'lazy');
