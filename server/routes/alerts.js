export default async function alertRoutes() {}
