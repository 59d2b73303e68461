CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"platform" text NOT NULL,
	"is_tablet" boolean DEFAULT false NOT NULL,
	"token_hash" text,
	"last_seen_at" timestamp (3) with time zone NOT NULL,
	"online_socket_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "devices_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"address_hmac" text PRIMARY KEY NOT NULL,
	"code_hmac" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"numeric_id" integer NOT NULL,
	"display_name" text NOT NULL,
	"avatar_id" uuid,
	"cover_id" uuid,
	"email" text,
	"phone_hmac" text,
	"password_hash" text NOT NULL,
	"discoverable_by_phone" boolean DEFAULT false NOT NULL,
	"shares_last_seen" boolean DEFAULT true NOT NULL,
	"shares_read_receipts" boolean DEFAULT true NOT NULL,
	"shows_notifications" boolean DEFAULT true NOT NULL,
	"shows_notification_previews" boolean DEFAULT true NOT NULL,
	"plays_notification_sound" boolean DEFAULT true NOT NULL,
	"preferred_language" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_numeric_id_unique" UNIQUE("numeric_id"),
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_phone_hmac_unique" UNIQUE("phone_hmac")
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"storage_key" uuid DEFAULT gen_random_uuid() NOT NULL,
	"status" text DEFAULT 'uploading' NOT NULL,
	"kind" text NOT NULL,
	"file_name" text NOT NULL,
	"mime_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"thumbnail_size_bytes" integer,
	"width" integer,
	"height" integer,
	"placeholder" text,
	"duration_ms" integer,
	"waveform" smallint[],
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "file_deletions" (
	"storage_key" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "call_participants" (
	"call_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"is_silenced" boolean DEFAULT false NOT NULL,
	"device_id" uuid,
	"peer_id" integer DEFAULT 0 NOT NULL,
	"is_muted" boolean DEFAULT false NOT NULL,
	"is_camera_on" boolean DEFAULT false NOT NULL,
	"pinged_at" timestamp (3) with time zone,
	"is_ping_pending" boolean DEFAULT false NOT NULL,
	CONSTRAINT "call_participants_call_id_user_id_pk" PRIMARY KEY("call_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "calls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"message_seq" integer NOT NULL,
	"is_group" boolean NOT NULL,
	"caller_id" uuid NOT NULL,
	"media" text NOT NULL,
	"status" text DEFAULT 'ringing' NOT NULL,
	"outcome" text,
	"version" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"started_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" text NOT NULL,
	"member_key" text,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"change_version" integer DEFAULT 0 NOT NULL,
	"lock_version" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "conversations_member_key_unique" UNIQUE("member_key")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"conversation_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"peer_id" uuid,
	"mode" text DEFAULT 'notify' NOT NULL,
	"last_read_seq" integer DEFAULT 0 NOT NULL,
	"history_start_seq" integer DEFAULT 0 NOT NULL,
	"history_end_seq" integer,
	"last_change_version" integer,
	"history_version" integer DEFAULT 0 NOT NULL,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"is_pinned" boolean DEFAULT false NOT NULL,
	"is_marked_unread" boolean DEFAULT false NOT NULL,
	"auto_translates" boolean DEFAULT false NOT NULL,
	"last_cleared_message_at" timestamp (3) with time zone,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"join_seq" integer DEFAULT 0 NOT NULL,
	"join_index" integer,
	"group_snapshot" jsonb,
	CONSTRAINT "memberships_conversation_id_user_id_pk" PRIMARY KEY("conversation_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "device_links" (
	"code" text PRIMARY KEY NOT NULL,
	"secret_hash" text NOT NULL,
	"device" jsonb NOT NULL,
	"approving_device_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_transfers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"from_device_id" uuid NOT NULL,
	"to_device_id" uuid NOT NULL,
	"attachment" jsonb NOT NULL,
	"attachment_id" uuid,
	"status" text NOT NULL,
	"failure_reason" text,
	"failed_at_bytes" integer DEFAULT 0 NOT NULL,
	"removed_by_device_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"sort_order" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "friend_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"from_user_id" uuid NOT NULL,
	"to_user_id" uuid NOT NULL,
	"note" text NOT NULL,
	"status" text NOT NULL,
	"is_hidden_from_recipient" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"owner_id" uuid NOT NULL,
	"friend_id" uuid NOT NULL,
	"category_id" uuid,
	"nickname" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "friendships_owner_id_friend_id_pk" PRIMARY KEY("owner_id","friend_id")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"conversation_id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"member_count" integer DEFAULT 0 NOT NULL,
	"dissolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "hidden_messages" (
	"user_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	CONSTRAINT "hidden_messages_conversation_id_user_id_seq_pk" PRIMARY KEY("conversation_id","user_id","seq")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"change_version" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"body" text,
	"attachment_id" uuid,
	"details" jsonb,
	"reactions" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"recalled_at" timestamp (3) with time zone,
	CONSTRAINT "messages_conversation_id_seq_pk" PRIMARY KEY("conversation_id","seq"),
	CONSTRAINT "messages_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "moment_activities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"recipient_id" uuid NOT NULL,
	"moment_id" uuid NOT NULL,
	"actor_id" uuid NOT NULL,
	"comment_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moment_comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"translations" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"moment_id" uuid NOT NULL,
	"reply_to_user_id" uuid
);
--> statement-breakpoint
CREATE TABLE "moment_likes" (
	"moment_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "moment_likes_moment_id_user_id_pk" PRIMARY KEY("moment_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "moment_photos" (
	"moment_id" uuid NOT NULL,
	"sort_order" smallint NOT NULL,
	"attachment_id" uuid NOT NULL,
	CONSTRAINT "moment_photos_moment_id_sort_order_pk" PRIMARY KEY("moment_id","sort_order")
);
--> statement-breakpoint
CREATE TABLE "moment_read_positions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"feed_read_at" timestamp (3) with time zone NOT NULL,
	"activity_read_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"translations" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"visibility" text NOT NULL,
	"category_ids" uuid[] NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"device_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"language" text NOT NULL,
	CONSTRAINT "push_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "search_segments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"conversation_id" uuid NOT NULL,
	"first_seq" integer NOT NULL,
	"last_seq" integer NOT NULL,
	"oldest_message_at" timestamp (3) with time zone NOT NULL,
	"newest_message_at" timestamp (3) with time zone NOT NULL,
	"file_names" text,
	"texts" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "translations" (
	"conversation_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"target_language" text NOT NULL,
	"source_language" text NOT NULL,
	"text" text,
	"search_text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "translations_conversation_id_seq_target_language_pk" PRIMARY KEY("conversation_id","seq","target_language")
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_avatar_id_attachments_id_fk" FOREIGN KEY ("avatar_id") REFERENCES "public"."attachments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_cover_id_attachments_id_fk" FOREIGN KEY ("cover_id") REFERENCES "public"."attachments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_participants" ADD CONSTRAINT "call_participants_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_participants" ADD CONSTRAINT "call_participants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_caller_id_users_id_fk" FOREIGN KEY ("caller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_peer_id_users_id_fk" FOREIGN KEY ("peer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_links" ADD CONSTRAINT "device_links_approving_device_id_devices_id_fk" FOREIGN KEY ("approving_device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_transfers" ADD CONSTRAINT "device_transfers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_transfers" ADD CONSTRAINT "device_transfers_from_device_id_devices_id_fk" FOREIGN KEY ("from_device_id") REFERENCES "public"."devices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_transfers" ADD CONSTRAINT "device_transfers_to_device_id_devices_id_fk" FOREIGN KEY ("to_device_id") REFERENCES "public"."devices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_transfers" ADD CONSTRAINT "device_transfers_attachment_id_attachments_id_fk" FOREIGN KEY ("attachment_id") REFERENCES "public"."attachments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friend_requests" ADD CONSTRAINT "friend_requests_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friend_requests" ADD CONSTRAINT "friend_requests_to_user_id_users_id_fk" FOREIGN KEY ("to_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_friend_id_users_id_fk" FOREIGN KEY ("friend_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_messages" ADD CONSTRAINT "hidden_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_messages" ADD CONSTRAINT "hidden_messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_attachment_id_attachments_id_fk" FOREIGN KEY ("attachment_id") REFERENCES "public"."attachments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moment_activities" ADD CONSTRAINT "moment_activities_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moment_activities" ADD CONSTRAINT "moment_activities_moment_id_moments_id_fk" FOREIGN KEY ("moment_id") REFERENCES "public"."moments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moment_activities" ADD CONSTRAINT "moment_activities_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moment_activities" ADD CONSTRAINT "moment_activities_comment_id_moment_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."moment_comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moment_comments" ADD CONSTRAINT "moment_comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moment_comments" ADD CONSTRAINT "moment_comments_moment_id_moments_id_fk" FOREIGN KEY ("moment_id") REFERENCES "public"."moments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moment_comments" ADD CONSTRAINT "moment_comments_reply_to_user_id_users_id_fk" FOREIGN KEY ("reply_to_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moment_likes" ADD CONSTRAINT "moment_likes_moment_id_moments_id_fk" FOREIGN KEY ("moment_id") REFERENCES "public"."moments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moment_likes" ADD CONSTRAINT "moment_likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moment_photos" ADD CONSTRAINT "moment_photos_moment_id_moments_id_fk" FOREIGN KEY ("moment_id") REFERENCES "public"."moments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moment_photos" ADD CONSTRAINT "moment_photos_attachment_id_attachments_id_fk" FOREIGN KEY ("attachment_id") REFERENCES "public"."attachments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moment_read_positions" ADD CONSTRAINT "moment_read_positions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moments" ADD CONSTRAINT "moments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_segments" ADD CONSTRAINT "search_segments_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "translations" ADD CONSTRAINT "translations_message_fk" FOREIGN KEY ("conversation_id","seq") REFERENCES "public"."messages"("conversation_id","seq") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "devices_user_id_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "devices_online_socket_id_index" ON "devices" USING btree ("online_socket_id") WHERE "devices"."online_socket_id" is not null;--> statement-breakpoint
CREATE INDEX "users_avatar_id_index" ON "users" USING btree ("avatar_id") WHERE "users"."avatar_id" is not null;--> statement-breakpoint
CREATE INDEX "users_cover_id_index" ON "users" USING btree ("cover_id") WHERE "users"."cover_id" is not null;--> statement-breakpoint
CREATE INDEX "attachments_owner_id_index" ON "attachments" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "attachments_expires_at_index" ON "attachments" USING btree ("expires_at") WHERE "attachments"."expires_at" is not null;--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE UNIQUE INDEX "call_participants_one_call_per_user" ON "call_participants" USING btree ("user_id") WHERE "call_participants"."status" in ('ringing', 'joined') and not "call_participants"."is_silenced";--> statement-breakpoint
CREATE INDEX "calls_conversation_id_index" ON "calls" USING btree ("conversation_id");--> statement-breakpoint
CREATE UNIQUE INDEX "calls_one_live_per_conversation" ON "calls" USING btree ("conversation_id") WHERE "calls"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_join_order_index" ON "memberships" USING btree ("conversation_id","join_seq","join_index") WHERE "memberships"."join_index" is not null;--> statement-breakpoint
CREATE INDEX "device_transfers_user_id_index" ON "device_transfers" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "device_transfers_from_device_id_index" ON "device_transfers" USING btree ("from_device_id");--> statement-breakpoint
CREATE INDEX "device_transfers_to_device_id_index" ON "device_transfers" USING btree ("to_device_id");--> statement-breakpoint
CREATE INDEX "device_transfers_attachment_id_index" ON "device_transfers" USING btree ("attachment_id");--> statement-breakpoint
CREATE INDEX "device_transfers_expires_at_index" ON "device_transfers" USING btree ("expires_at") WHERE status in ('uploading', 'queued');--> statement-breakpoint
CREATE INDEX "categories_owner_id_index" ON "categories" USING btree ("owner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "friend_requests_from_user_id_to_user_id_index" ON "friend_requests" USING btree ("from_user_id","to_user_id");--> statement-breakpoint
CREATE INDEX "friend_requests_to_user_id_index" ON "friend_requests" USING btree ("to_user_id");--> statement-breakpoint
CREATE INDEX "friend_requests_created_at_index" ON "friend_requests" USING btree ("created_at") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "friendships_category_id_index" ON "friendships" USING btree ("category_id") WHERE "friendships"."category_id" is not null;--> statement-breakpoint
CREATE INDEX "friendships_nicknames_index" ON "friendships" USING btree ("owner_id") WHERE "friendships"."nickname" is not null;--> statement-breakpoint
CREATE INDEX "messages_conversation_id_change_version_index" ON "messages" USING btree ("conversation_id","change_version");--> statement-breakpoint
CREATE INDEX "messages_mentions_index" ON "messages" USING btree ("conversation_id","seq") WHERE kind = 'richtext' and body like '%tern://users/%';--> statement-breakpoint
CREATE INDEX "messages_attachment_id_index" ON "messages" USING btree ("attachment_id") WHERE "messages"."attachment_id" is not null;--> statement-breakpoint
CREATE INDEX "messages_media_index" ON "messages" USING btree ("conversation_id","kind","seq") WHERE "messages"."attachment_id" is not null;--> statement-breakpoint
CREATE INDEX "messages_links_index" ON "messages" USING btree ("conversation_id","seq") WHERE body ~* 'https?://|www[.]';--> statement-breakpoint
CREATE INDEX "moment_activities_recipient_id_created_at_id_index" ON "moment_activities" USING btree ("recipient_id","created_at","id");--> statement-breakpoint
CREATE INDEX "moment_activities_moment_id_index" ON "moment_activities" USING btree ("moment_id");--> statement-breakpoint
CREATE INDEX "moment_activities_actor_id_index" ON "moment_activities" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "moment_activities_comment_id_index" ON "moment_activities" USING btree ("comment_id") WHERE "moment_activities"."comment_id" is not null;--> statement-breakpoint
CREATE INDEX "moment_comments_moment_id_index" ON "moment_comments" USING btree ("moment_id");--> statement-breakpoint
CREATE INDEX "moment_comments_author_id_index" ON "moment_comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "moment_likes_user_id_index" ON "moment_likes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "moment_photos_attachment_id_index" ON "moment_photos" USING btree ("attachment_id");--> statement-breakpoint
CREATE INDEX "moments_created_at_id_index" ON "moments" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "moments_author_id_created_at_id_index" ON "moments" USING btree ("author_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "search_segments_conversation_id_first_seq_index" ON "search_segments" USING btree ("conversation_id","first_seq");--> statement-breakpoint
CREATE INDEX "search_segments_conversation_id_newest_message_at_index" ON "search_segments" USING btree ("conversation_id","newest_message_at");--> statement-breakpoint
CREATE INDEX "search_segments_conversation_id_index" ON "search_segments" USING btree ("conversation_id") WHERE "search_segments"."file_names" is not null;