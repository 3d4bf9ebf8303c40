export const organizerApprovalsRoutes = [];
