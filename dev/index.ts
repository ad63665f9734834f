// The dev entry of the app. This import must be first for Fast Refresh on the web.
import "@expo/metro-runtime";

import { startApp } from "@/startApp";

import { localPushService } from "./device/localPushService";
import { network } from "./device/network";

// Expo's dev server ignores `asyncRoutes` for a single-page app, so here every route is in the one bundle.
const routeContext = require.context("../frontend/src/app", true, /\.tsx$/);

startApp(routeContext, { network, pushService: localPushService });
