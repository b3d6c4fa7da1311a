-- Newest first, and behind every new upload. A leave request's attachment is no receipt.
INSERT INTO jobs (kind, payload, priority)
SELECT 'readReceipt', json_build_object('fileId', id), -1 FROM files
WHERE NOT EXISTS (
  SELECT FROM attachments JOIN requests ON requests.id = attachments.request_id
  WHERE attachments.file_id = files.id AND requests.type = 'leave')
ORDER BY created_at DESC;
