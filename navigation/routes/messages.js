export const messagesRoutes = [];
