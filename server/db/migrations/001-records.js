import { sql } from "kysely";

const STATEMENTS = [
  `create table settings (name text primary key, value text not null)`,
  `create table organizations (
    id text primary key, counter bigint not null, epoch text not null, is_operator integer not null)`,
  `create table records (
    org_id text not null, entity text not null, id text not null, seq bigint not null,
    audience text not null, past_audience text not null, data json,
    primary key (org_id, entity, id))`,
  `create unique index records_by_seq on records (org_id, seq)`,
  `create table events (
    org_id text not null, change_id text not null, seq bigint not null,
    actor_id text not null, device_id text, entity text not null, entity_id text not null,
    op text not null, payload text not null, made_at text not null, received_at text not null,
    primary key (org_id, change_id))`,
  `create index events_by_actor on events (org_id, actor_id, seq)`,
  `create table devices (
    user_id text not null, id text not null, last_change_at bigint not null,
    primary key (user_id, id))`,
  `create table accounts (
    id text primary key, org_id text not null, email text not null unique,
    password_hash text, token_version integer not null)`,
  `create table sessions (
    hash text primary key, account_id text not null, generation integer not null,
    expires_at bigint not null)`,
  `create index sessions_by_account on sessions (account_id)`,
  `create table sign_in_tallies (
    hash text primary key, total integer not null, expires_at bigint not null)`,
  `create table links (
    hash text primary key, purpose text not null, account_id text, expires_at bigint not null)`,
  `create table uploads (
    org_id text not null, hash text not null, user_id text not null, type text not null,
    primary key (org_id, hash, user_id))`,
  `create table file_mentions (
    org_id text not null, hash text not null, entity text not null, record_id text not null,
    primary key (org_id, hash, entity, record_id))`,
  `create table leads (id text primary key, received_at text not null, data text not null)`,
];

export async function up(db) {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
