export const arrivalRoutes = [];
