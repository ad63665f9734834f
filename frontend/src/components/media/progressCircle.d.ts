declare module "react-native-progress/Circle" {
  /** `Circle` without its animation wrapper, which passes an invalid attribute to a browser's SVG element. */
  export { Circle as ProgressCircle } from "react-native-progress";
}
