export const listRoutes = [];
