// The keyboard-aware list wraps the virtualized one, which draws no row without a layout.
jest.mock("@legendapp/list/keyboard", () => ({
  KeyboardAwareLegendList: jest.requireActual("../UnvirtualizedList").UnvirtualizedList,
}));
