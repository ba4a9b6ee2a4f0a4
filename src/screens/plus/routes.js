export const plusRoutes = [];
