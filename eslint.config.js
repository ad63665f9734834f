import { defineConfig, globalIgnores } from "eslint/config";
import expoConfig from "eslint-config-expo/flat.js";
import typescriptEslint from "typescript-eslint";

const TEST_FILES = ["**/test/**", "e2e/**"];
const APP_FILES = ["frontend/**/*.{js,ts,tsx}", "dev/index.ts", "dev/device/**"];

/** Tables whose rows only some users may see. */
const PROTECTED_TABLES = [
  "ai_conversations",
  "ai_messages",
  "album_items",
  "album_members",
  "albums",
  "anniversaries",
  "comments",
  "likes",
  "memories",
  "messages",
  "notifications",
  "reports",
].join("|");
const PROTECTED_TABLE_MESSAGE = "Read this table through a query in backend/src/access.";

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "**/.output", "**/expo-env.d.ts", "frontend/android", "frontend/ios"]),
  typescriptEslint.configs.recommended,
  {
    files: APP_FILES,
    extends: [expoConfig],
    // The type checker resolves imports; these rules would parse every imported module again.
    rules: Object.fromEntries(
      [
        "default",
        "export",
        "named",
        "namespace",
        "no-named-as-default",
        "no-named-as-default-member",
        "no-unresolved",
        "no-duplicates",
      ].map((rule) => [`import/${rule}`, "off"]),
    ),
  },
  {
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  { files: ["**/*.{js,cjs}"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  {
    files: ["frontend/{src,device}/**"],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "@moonthread/core",
              message: "Import @moonthread/core/base; the root also bundles the lunar tables.",
            },
            {
              name: "lucide-react-native",
              message: "Import lucide-react-native/icons/<name>.",
              allowTypeImports: true,
            },
            {
              name: "react-native",
              importNames: ["Alert"],
              message: "Alert does nothing on the web; use services/dialogs.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["backend/src/**"],
    ignores: ["backend/src/access/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: `CallExpression[callee.property.name=/^(selectFrom|from|using|\\w+Join)$/] > Literal[value=/^(${PROTECTED_TABLES})( as |$)/]`,
          message: PROTECTED_TABLE_MESSAGE,
        },
        {
          selector: `:matches(TemplateElement[value.raw=/(?<!DELETE )\\b(FROM|JOIN|USING)\\s+(${PROTECTED_TABLES})\\b/i], Literal[value=/(?<!DELETE )\\b(FROM|JOIN|USING)\\s+(${PROTECTED_TABLES})\\b/])`,
          message: PROTECTED_TABLE_MESSAGE,
        },
      ],
    },
  },
);
