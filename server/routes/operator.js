export default async function operatorRoutes() {}
