CREATE TABLE "feedback_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"category" text NOT NULL,
	"text" text NOT NULL,
	"reply_email" text,
	"language" text,
	"app_version" text,
	"platform" text,
	"received_at" timestamp with time zone DEFAULT now() NOT NULL,
	"delivered_at" timestamp with time zone
);
