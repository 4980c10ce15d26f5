/** The files in app/, gathered by Metro. */
export const routes = require.context('../app');
