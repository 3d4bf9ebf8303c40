export const organizerTournamentsRoutes = [];
