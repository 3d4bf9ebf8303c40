export const recruitingRoutes = [];
