export const confirmationRoutes = [];
