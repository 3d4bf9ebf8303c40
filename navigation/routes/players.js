export const playersRoutes = [];
