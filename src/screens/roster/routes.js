export const rosterRoutes = [];
