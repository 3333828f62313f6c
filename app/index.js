import { Redirect } from "expo-router";
import { ROUTES } from "../src/config/routes.js";
import { useHome } from "../src/hooks/useApp.js";

export default function ToHome() {
  return <Redirect href={ROUTES[useHome()]} />;
}
