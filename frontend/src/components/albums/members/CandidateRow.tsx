import type { AlbumMemberRole, AlbumRole, Person } from "@moonthread/core/base";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Typography } from "@/components/ui/Typography";
import { useAccount } from "@/hooks/useAccount";
import { ROLE_LABELS } from "@/services/albums/albumLabels";
import { setMemberRole } from "@/services/albums/memberActions";
import { describePerson } from "@/services/square/describePerson";
import { showErrorToast } from "@/services/toasts";

import { UserCard } from "./UserCard";

interface Props {
  albumId: string;
  person: Person;
  newRole: AlbumMemberRole;
  currentRole: AlbumRole | undefined;
}

export function CandidateRow({ albumId, person, newRole, currentRole }: Props): ReactNode {
  const account = useAccount();
  const addition = useMutation({
    mutationFn: (role: AlbumMemberRole) => setMemberRole(account, albumId, person.id, role),
    onError: showErrorToast,
  });
  const role = currentRole ?? (addition.isSuccess ? addition.variables : undefined);

  const trailing = role ? (
    <Typography variant="smallStrong" color="success">
      {ROLE_LABELS[role]}
    </Typography>
  ) : (
    <Button
      compact
      label="Add"
      accessibilityLabel={`Add ${person.nickname}`}
      loading={addition.isPending}
      onPress={() => addition.mutate(newRole)}
    />
  );
  return <UserCard user={person} detail={describePerson(person)} trailing={trailing} />;
}
