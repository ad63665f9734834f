import type { Pool } from "pg";

/** Appends `count` text messages from alternating senders, ten minutes apart and ending yesterday. */
export async function insertMessages(pool: Pool, chatId: string, count: number) {
  await pool.query(
    `WITH chat AS (
       UPDATE chats SET last_seq = last_seq + $2::integer, last_rev = last_rev + $2 WHERE id = $1 RETURNING *
     )
     INSERT INTO messages (chat_id, seq, rev, id, sender_id, created_at, client_id, kind, text)
     SELECT chat.id, last_seq - age, last_rev - age, gen_random_uuid(), (ARRAY[user_a_id, user_b_id])[1 + age % 2],
            now() - interval '1 day' - age * interval '10 minutes', age, 'text', 'Message ' || last_seq - age
     FROM chat JOIN couples ON couples.id = chat.couple_id, generate_series($2 - 1, 0, -1) AS age`,
    [chatId, count],
  );
  await pool.query("ANALYZE messages");
}

export async function insertAssistantQuestion(pool: Pool, userId: string, text: string) {
  await pool.query(
    `WITH conversation AS (
       INSERT INTO ai_conversations (user_id, id, mode, title, created_at, updated_at)
       VALUES ($1, gen_random_uuid(), 'advice', $2, now(), now()) RETURNING id
     )
     INSERT INTO ai_messages (user_id, conversation_id, role, text, created_at)
     SELECT $1, id, 'user', $2, now() - interval '1 minute' FROM conversation`,
    [userId, text],
  );
}
