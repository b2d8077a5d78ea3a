import {sql, type Kysely} from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table posts (
      id uuid primary key,
      author_id uuid not null references accounts on delete cascade,
      category text not null check (category in ('tips', 'soundproofing', 'law', 'experience')),
      title text not null,
      body text not null,
      search_vector tsvector not null,
      like_count integer not null default 0 check (like_count >= 0),
      empathise_count integer not null default 0 check (empathise_count >= 0),
      helpful_count integer not null default 0 check (helpful_count >= 0),
      comment_count integer not null default 0 check (comment_count >= 0),
      hidden_at timestamptz(3),
      is_auto_hidden boolean not null default false,
      created_at timestamptz(3) not null default clock_timestamp(),
      edited_at timestamptz(3)
    );
    create index posts_feed_index on posts (created_at, id);
    create index posts_category_feed_index on posts (category, created_at, id);
    create index posts_author_index on posts (author_id);
    create index posts_hidden_index on posts (hidden_at, id) where hidden_at is not null;
    create index posts_search_index on posts using gin (search_vector);

    create table comments (
      id uuid primary key,
      post_id uuid not null references posts on delete cascade,
      author_id uuid not null references accounts on delete cascade,
      body text not null,
      hidden_at timestamptz(3),
      is_auto_hidden boolean not null default false,
      created_at timestamptz(3) not null default clock_timestamp()
    );
    create index comments_post_index on comments (post_id, created_at, id);
    create index comments_author_index on comments (author_id);
    create index comments_hidden_index on comments (hidden_at, id) where hidden_at is not null;

    create table reactions (
      post_id uuid not null references posts on delete cascade,
      author_id uuid not null references accounts on delete cascade,
      type text not null check (type in ('like', 'empathise', 'helpful')),
      primary key (post_id, author_id, type)
    );
    create index reactions_author_index on reactions (author_id);

    create table content_reports (
      id uuid primary key default gen_random_uuid(),
      post_id uuid not null references posts on delete cascade,
      comment_id uuid references comments on delete cascade,
      target_id uuid not null generated always as (coalesce(comment_id, post_id)) stored,
      reporter_id uuid not null references accounts on delete cascade,
      reason text not null check (reason in ('spam', 'abuse', 'personal_info', 'other')),
      text text,
      state text not null default 'open' check (state in ('open', 'actioned', 'dismissed')),
      created_at timestamptz(3) not null default clock_timestamp(),
      unique (target_id, reporter_id)
    );
    create index content_reports_queue_index on content_reports (created_at, id) where state = 'open';
    create index content_reports_post_index on content_reports (post_id);
    create index content_reports_comment_index on content_reports (comment_id);
    create index content_reports_reporter_index on content_reports (reporter_id);

    create table author_blocks (
      blocker_id uuid not null references accounts on delete cascade,
      author_id uuid not null references accounts on delete cascade,
      id uuid not null default gen_random_uuid(),
      created_at timestamptz(3) not null default clock_timestamp(),
      primary key (blocker_id, author_id)
    );
    create index author_blocks_author_index on author_blocks (author_id);

    -- content_id has no foreign key: an entry outlives its post or comment.
    create table content_ledger (
      content_id uuid primary key default gen_random_uuid(),
      account_id uuid not null references accounts on delete cascade,
      kind text not null check (kind in ('post', 'comment')),
      idempotency_key text,
      created_at timestamptz(3) not null default clock_timestamp(),
      unique (account_id, kind, idempotency_key)
    );
  `.execute(database);
}
