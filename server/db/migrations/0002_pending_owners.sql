CREATE TABLE "pending_owners" (
	"link_id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	CONSTRAINT "pending_owners_email_format" CHECK ("pending_owners"."email" = lower(btrim("pending_owners"."email")) and "pending_owners"."email" like '_%@_%')
);
--> statement-breakpoint
ALTER TABLE "pending_owners" ADD CONSTRAINT "pending_owners_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "pending_owners_email_index" ON "pending_owners" USING btree ("email");