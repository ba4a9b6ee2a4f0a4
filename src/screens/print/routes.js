export const printRoutes = [];
