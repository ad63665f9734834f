import type { Kysely, Selectable, SelectQueryBuilder, Transaction as KyselyTransaction } from "kysely";

import type { AccountTables } from "./tables/accounts";
import type { AlbumTables } from "./tables/albums";
import type { AnniversaryTables } from "./tables/anniversaries";
import type { AssistantTables } from "./tables/assistant";
import type { ChatTables } from "./tables/chat";
import type { CoupleTables } from "./tables/couples";
import type { IdentityTables } from "./tables/identities";
import type { MediaTables } from "./tables/media";
import type { MemoryTables } from "./tables/memories";
import type { NotificationTables } from "./tables/notifications";
import type { PurgedRecordTables } from "./tables/purgedRecords";
import type { SquareTables } from "./tables/square";

export interface Tables
  extends
    AccountTables,
    AlbumTables,
    AnniversaryTables,
    AssistantTables,
    ChatTables,
    CoupleTables,
    IdentityTables,
    MediaTables,
    MemoryTables,
    NotificationTables,
    PurgedRecordTables,
    SquareTables {}

/** The connection pool or a transaction. */
export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
/** A query on one table that selects no column yet. */
export type TableQuery<Table extends keyof Tables> = SelectQueryBuilder<Tables, Table, object>;
