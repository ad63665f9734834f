declare module "react-native-progress/Circle" {
  /** `Circle` without its animation wrapper, which passes an invalid attribute to a browser's SVG element. */
  export { Circle as ProgressCircle } from "react-native-progress";
}

declare module "react-native-progress/Bar" {
  export { Bar as default } from "react-native-progress";
}
