CREATE TYPE "public"."email_code_purpose" AS ENUM('registration', 'password_reset', 'sso');--> statement-breakpoint
CREATE TYPE "public"."sso_grant_type" AS ENUM('code', 'verification');--> statement-breakpoint
CREATE TYPE "public"."visit_source" AS ENUM('app', 'browser', 'widget');--> statement-breakpoint
CREATE TYPE "public"."session_type" AS ENUM('token', 'cookie', 'extension');--> statement-breakpoint
CREATE TYPE "public"."membership_role" AS ENUM('member', 'admin');--> statement-breakpoint
CREATE TYPE "public"."membership_status" AS ENUM('pending', 'active', 'removed');--> statement-breakpoint
CREATE TABLE "email_codes" (
	"email" text NOT NULL,
	"purpose" "email_code_purpose" NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "email_codes_email_purpose_pk" PRIMARY KEY("email","purpose")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sso_grants" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"type" "sso_grant_type" NOT NULL,
	"client_code_challenge" text NOT NULL,
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"email" text NOT NULL,
	"is_email_verified" boolean NOT NULL,
	"display_name" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sso_identities" (
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "sso_identities_issuer_subject_pk" PRIMARY KEY("issuer","subject")
);
--> statement-breakpoint
CREATE TABLE "sso_requests" (
	"state_hash" text PRIMARY KEY NOT NULL,
	"nonce" text NOT NULL,
	"provider_code_verifier" text NOT NULL,
	"client_code_challenge" text NOT NULL,
	"redirect_uri" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_email_format" CHECK ("users"."email" = lower(btrim("users"."email")) and "users"."email" like '_%@_%'),
	CONSTRAINT "users_display_name_length" CHECK (char_length("users"."display_name") between 1 and 80)
);
--> statement-breakpoint
CREATE TABLE "pending_owners" (
	"link_id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	CONSTRAINT "pending_owners_email_format" CHECK ("pending_owners"."email" = lower(btrim("pending_owners"."email")) and "pending_owners"."email" like '_%@_%')
);
--> statement-breakpoint
CREATE TABLE "classifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"name" text NOT NULL,
	"lowercase_name" text NOT NULL,
	CONSTRAINT "classifications_name_length" CHECK (char_length("classifications"."name") between 1 and 40)
);
--> statement-breakpoint
CREATE TABLE "favorites" (
	"user_id" uuid NOT NULL,
	"link_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "favorites_user_id_link_id_pk" PRIMARY KEY("user_id","link_id")
);
--> statement-breakpoint
CREATE TABLE "link_counts" (
	"workspace_id" uuid PRIMARY KEY NOT NULL,
	"link_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "link_tags" (
	"link_id" uuid NOT NULL,
	"tag_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	CONSTRAINT "link_tags_link_id_position_pk" PRIMARY KEY("link_id","position"),
	CONSTRAINT "link_tags_position_range" CHECK ("link_tags"."position" between 0 and 9)
);
--> statement-breakpoint
CREATE TABLE "link_visits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"link_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"visited_at" timestamp (3) with time zone NOT NULL,
	"source" "visit_source" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"keyword" text NOT NULL,
	"lookup_key" text NOT NULL,
	"url" text NOT NULL,
	"url_template" text,
	"title" text NOT NULL,
	"description" text,
	"creator_id" uuid,
	"pinned" boolean DEFAULT false NOT NULL,
	"locked" boolean DEFAULT false NOT NULL,
	"use_count" bigint DEFAULT 0 NOT NULL,
	"counted_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "links_keyword_format" CHECK ("links"."keyword" ~ '^[a-z0-9_-]+(/[a-z0-9_-]+)*$'),
	CONSTRAINT "links_url_scheme" CHECK ("links"."url" ~* '^https?://'),
	CONSTRAINT "links_url_template_scheme" CHECK ("links"."url_template" ~* '^https?://'),
	CONSTRAINT "links_use_count_range" CHECK ("links"."use_count" >= 0),
	CONSTRAINT "links_keyword_length" CHECK (char_length("links"."keyword") between 1 and 64),
	CONSTRAINT "links_url_length" CHECK (char_length("links"."url") between 1 and 2048),
	CONSTRAINT "links_url_template_length" CHECK (char_length("links"."url_template") between 1 and 2048),
	CONSTRAINT "links_title_length" CHECK (char_length("links"."title") between 1 and 120),
	CONSTRAINT "links_description_length" CHECK (char_length("links"."description") between 1 and 500)
);
--> statement-breakpoint
CREATE TABLE "revision_tokens" (
	"workspace_id" uuid NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"token" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "revision_tokens_workspace_id_revision_pk" PRIMARY KEY("workspace_id","revision")
);
--> statement-breakpoint
CREATE TABLE "tags" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"name" text NOT NULL,
	"lowercase_name" text NOT NULL,
	"classification_id" uuid,
	CONSTRAINT "tags_name_length" CHECK (char_length("tags"."name") between 1 and 40)
);
--> statement-breakpoint
CREATE TABLE "visit_summaries" (
	"link_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"workspace_id" uuid NOT NULL,
	"last_visited_at" timestamp (3) with time zone NOT NULL,
	"visit_count" integer NOT NULL,
	CONSTRAINT "visit_summaries_link_id_user_id_pk" PRIMARY KEY("link_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" "session_type" NOT NULL,
	"device_name" text NOT NULL,
	"token_hash" text NOT NULL,
	"token_expires_at" timestamp (3) with time zone,
	"refresh_token_hash" text,
	"previous_refresh_token_hash" text,
	"rotation_salt" text,
	"rotated_at" timestamp (3) with time zone,
	"scope_workspace_id" uuid,
	"parent_session_id" uuid,
	"selected_workspace_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_unique" UNIQUE("token_hash"),
	CONSTRAINT "sessions_refresh_token_unique" UNIQUE("refresh_token_hash"),
	CONSTRAINT "sessions_previous_refresh_token_unique" UNIQUE("previous_refresh_token_hash"),
	CONSTRAINT "sessions_scope_matches_type" CHECK (("sessions"."type" = 'extension') = ("sessions"."scope_workspace_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"user_id" uuid,
	"email" text NOT NULL,
	"role" "membership_role" NOT NULL,
	"status" "membership_status" NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"favorite_revision" bigint DEFAULT 0 NOT NULL,
	"invited_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"email_sent_at" timestamp (3) with time zone,
	CONSTRAINT "memberships_email_format" CHECK ("memberships"."email" = lower(btrim("memberships"."email")) and "memberships"."email" like '_%@_%'),
	CONSTRAINT "memberships_user_matches_status" CHECK ("memberships"."status" = 'removed' or ("memberships"."status" = 'pending') = ("memberships"."user_id" is null))
);
--> statement-breakpoint
CREATE TABLE "workspaces" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"slug" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"members_can_create" boolean DEFAULT true NOT NULL,
	"members_can_edit" boolean DEFAULT true NOT NULL,
	"members_can_delete" boolean DEFAULT true NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"settings_revision" bigint DEFAULT 0 NOT NULL,
	"tag_revision" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "workspaces_slug_unique" UNIQUE("slug"),
	CONSTRAINT "workspaces_name_length" CHECK (char_length("workspaces"."name") between 2 and 60),
	CONSTRAINT "workspaces_slug_format" CHECK ("workspaces"."slug" ~ '^[a-z0-9]+(-[a-z0-9]+)*$')
);
--> statement-breakpoint
ALTER TABLE "sso_identities" ADD CONSTRAINT "sso_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_owners" ADD CONSTRAINT "pending_owners_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "classifications" ADD CONSTRAINT "classifications_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_counts" ADD CONSTRAINT "link_counts_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_tags" ADD CONSTRAINT "link_tags_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_tags" ADD CONSTRAINT "link_tags_tag_id_tags_id_fk" FOREIGN KEY ("tag_id") REFERENCES "public"."tags"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_visits" ADD CONSTRAINT "link_visits_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_visits" ADD CONSTRAINT "link_visits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "revision_tokens" ADD CONSTRAINT "revision_tokens_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tags" ADD CONSTRAINT "tags_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tags" ADD CONSTRAINT "tags_classification_id_classifications_id_fk" FOREIGN KEY ("classification_id") REFERENCES "public"."classifications"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visit_summaries" ADD CONSTRAINT "visit_summaries_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visit_summaries" ADD CONSTRAINT "visit_summaries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_scope_workspace_id_workspaces_id_fk" FOREIGN KEY ("scope_workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_parent_session_id_sessions_id_fk" FOREIGN KEY ("parent_session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_selected_workspace_id_workspaces_id_fk" FOREIGN KEY ("selected_workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workspaces" ADD CONSTRAINT "workspaces_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sso_identities_user_index" ON "sso_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "pending_owners_email_index" ON "pending_owners" USING btree ("email");--> statement-breakpoint
CREATE UNIQUE INDEX "classifications_name_unique" ON "classifications" USING btree ("workspace_id","lowercase_name");--> statement-breakpoint
CREATE INDEX "favorites_link_index" ON "favorites" USING btree ("link_id");--> statement-breakpoint
CREATE UNIQUE INDEX "link_tags_tag_unique" ON "link_tags" USING btree ("tag_id","link_id");--> statement-breakpoint
CREATE INDEX "link_visits_link_index" ON "link_visits" USING btree ("link_id");--> statement-breakpoint
CREATE INDEX "link_visits_user_index" ON "link_visits" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "links_keyword_unique" ON "links" USING btree ("keyword","workspace_id") WHERE "links"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "links_lookup_key_index" ON "links" USING btree ("workspace_id","lookup_key" text_pattern_ops) WHERE "links"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "links_revision_index" ON "links" USING btree ("workspace_id","revision","id");--> statement-breakpoint
CREATE INDEX "links_trash_index" ON "links" USING btree ("workspace_id","deleted_at","id") WHERE "links"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "links_creator_index" ON "links" USING btree ("creator_id");--> statement-breakpoint
CREATE UNIQUE INDEX "tags_name_unique" ON "tags" USING btree ("workspace_id","lowercase_name");--> statement-breakpoint
CREATE INDEX "tags_classification_index" ON "tags" USING btree ("classification_id");--> statement-breakpoint
CREATE INDEX "visit_summaries_recency_index" ON "visit_summaries" USING btree ("user_id","workspace_id","last_visited_at");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_parent_index" ON "sessions" USING btree ("parent_session_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_email_unique" ON "memberships" USING btree ("email","workspace_id") WHERE "memberships"."status" <> 'removed';--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_user_unique" ON "memberships" USING btree ("user_id","workspace_id") WHERE "memberships"."status" = 'active';--> statement-breakpoint
CREATE INDEX "memberships_user_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_workspace_index" ON "memberships" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "workspaces_owner_index" ON "workspaces" USING btree ("owner_id");