export const roundsRoutes = [];
