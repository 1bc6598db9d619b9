import WelcomeScreen from "../screens/visitor/WelcomeScreen";
import RouteNavigator from "./RouteNavigator";
import { VISITOR_ROUTES } from "./routes/visitor.js";

const TABS = VISITOR_ROUTES.slice(0, 1);

export default function VisitorNavigator() {
  return <RouteNavigator routes={VISITOR_ROUTES} tabs={TABS} Root={WelcomeScreen} />;
}
