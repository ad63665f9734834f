import type { Person } from "@moonthread/core/base";
import type { ReactElement, ReactNode } from "react";

import { useAccount } from "@/hooks/useAccount";
import type { PagedQuery } from "@/hooks/usePagedQuery";
import { describePerson } from "@/services/square/describePerson";
import { openProfile } from "@/services/square/openProfile";

import { FollowButton } from "./FollowButton";
import { UserList } from "./UserList";
import { UserRow } from "./UserRow";

export function PeopleList({ people, empty }: { people: PagedQuery<Person>; empty: ReactElement }): ReactNode {
  const { userId } = useAccount();
  return (
    <UserList
      query={people.query}
      rows={people.items}
      empty={empty}
      renderRow={(person) => (
        <UserRow user={person} detail={describePerson(person)} onPress={() => openProfile(person.id)}>
          {person.id !== userId && <FollowButton person={person} />}
        </UserRow>
      )}
    />
  );
}
