import type { Visibility } from "@moonthread/core/base";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Field } from "@/components/ui/Field";
import { RadioCard } from "@/components/ui/RadioCard";
import { useCouple } from "@/hooks/useCouple";
import { spacing } from "@/theme/tokens";

import { AUDIENCES, describeAudience } from "./audiences";

const LABEL = "Who can see this";

interface Props<Option extends Visibility> {
  options: readonly Option[];
  value: Option | undefined;
  onChange(visibility: Option): void;
}

export function AudienceSelector<Option extends Visibility>({ options, value, onChange }: Props<Option>): ReactNode {
  const couple = useCouple();
  return (
    <Field label={LABEL}>
      <View role="radiogroup" aria-label={LABEL} style={styles.group}>
        {options.map((visibility) => (
          <RadioCard
            key={visibility}
            icon={AUDIENCES[visibility].icon}
            title={AUDIENCES[visibility].label}
            detail={describeAudience(visibility, couple?.partner.nickname)}
            selected={visibility === value}
            disabled={visibility === "partner" && couple === null}
            onPress={() => onChange(visibility)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
