export const clipsRoutes = [];
