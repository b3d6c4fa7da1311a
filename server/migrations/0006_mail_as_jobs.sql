CREATE FUNCTION queue_request_mail() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO jobs (kind, key, payload) VALUES ('requestMail', NEW.id, json_build_object('notificationId', NEW.id));
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER notifications_mailed AFTER INSERT ON notifications
  FOR EACH ROW EXECUTE FUNCTION queue_request_mail();
--> statement-breakpoint
-- Unsent mail moves to the queue before its column is dropped.
INSERT INTO jobs (kind, key, payload)
SELECT 'requestMail', id, json_build_object('notificationId', id) FROM notifications
WHERE mail_due_at IS NOT NULL ORDER BY id;
