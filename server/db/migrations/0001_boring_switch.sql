CREATE TYPE "public"."visit_source" AS ENUM('app', 'browser', 'widget');--> statement-breakpoint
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
CREATE INDEX "visit_summaries_recency_index" ON "visit_summaries" USING btree ("user_id","workspace_id","last_visited_at");