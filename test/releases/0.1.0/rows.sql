insert into blocks (blocker_id, blocked_id, created_at) values
  ('2ac43539-852a-4c4a-9fd7-d521e2d47860', 'fb5ae5a1-2c2e-4e76-8bb3-1bc9a5b4c09d', '2027-01-07 22:07:22.198+00');

insert into board_counts (ranking, whole_dots, athletes) values
  ('squat|all', '110', '1'),
  ('squat|all|country=DE', '110', '1'),
  ('squat|all|sex=female', '110', '1'),
  ('squat|all|sex=female|country=DE', '110', '1'),
  ('squat|all|weightClass=63', '110', '1'),
  ('squat|all|weightClass=63|country=DE', '110', '1'),
  ('squat|verified', '110', '1'),
  ('squat|verified|country=DE', '110', '1'),
  ('squat|verified|sex=female', '110', '1'),
  ('squat|verified|sex=female|country=DE', '110', '1'),
  ('squat|verified|weightClass=63', '110', '1'),
  ('squat|verified|weightClass=63|country=DE', '110', '1');

insert into board_entries (user_id, lift_ids, board, scopes, dots, seniority, weight_kg, bodyweight_kg, verified, sex, weight_class, country, town_key, gym_id) values
  ('2ac43539-852a-4c4a-9fd7-d521e2d47860', '{00000000-0000-4000-8000-000000000001}', 'squat', '281474976710655', '110.41', '-1', '102.05828325', '62.4', 'true', 'female', '63', 'DE', 'koln', 'db414e44-780f-466e-b157-7c8051ae51e7');

insert into comments (id, lift_id, user_id, body, hidden, created_at) values
  ('ccd1c2e0-13d2-4945-a6fe-5a364b2ac970', '00000000-0000-4000-8000-000000000001', '0706c5c4-4d3b-433c-83a3-f41cf66d6c61', 'That''s deep', 'false', '2027-01-07 22:07:21.998+00');

insert into deleted_lifts (id) values
  ('00000000-0000-4000-8000-000000000005');

insert into feedback (lift_id, "order", severity, text) values
  ('00000000-0000-4000-8000-000000000001', '0', 'warn', 'At rep 2 the hips rose first and tipped the chest forward by about 18°. Raise your chest and hips together.'),
  ('00000000-0000-4000-8000-000000000001', '1', 'warn', 'At rep 2 the bar drifted off a straight path by about 10% of your height. Keep the bar close and drive it in one line.'),
  ('00000000-0000-4000-8000-000000000001', '2', 'info', 'You hit depth and stood tall on every rep.');

insert into follows (follower_id, followee_id, created_at) values
  ('0706c5c4-4d3b-433c-83a3-f41cf66d6c61', '2ac43539-852a-4c4a-9fd7-d521e2d47860', '2027-01-07 22:07:21.883+00');

insert into gyms (id, name, name_key, town, town_key, country, created_by, created_at) values
  ('db414e44-780f-466e-b157-7c8051ae51e7', 'Iron Hall', 'iron hall', 'Köln', 'koln', 'DE', '2ac43539-852a-4c4a-9fd7-d521e2d47860', '2027-01-07 22:07:18.664+00');

insert into lifts (id, user_id, arrival, discipline, weight_kg, reps, bodyweight_kg, sex, dots, weight_class, country, town, town_key, gym_id, recorded_at, recorded_offset_min, status, failure, video_key, thumb_key, duration_s, judge_version, form_score, deductions, conditions, verified, verified_revoked, is_pr, caption, visibility, hidden, posted_at, created_at) values
  ('00000000-0000-4000-8000-000000000003', '2ac43539-852a-4c4a-9fd7-d521e2d47860', '4', 'bench', '60', '2', '62.4', 'female', '64.91', '63', 'DE', 'Köln', 'koln', 'db414e44-780f-466e-b157-7c8051ae51e7', '2027-01-03 22:30:00+00', '60', 'uploading', NULL, NULL, NULL, NULL, NULL, NULL, '[]', '[]', 'false', 'false', 'false', NULL, 'private', 'false', NULL, '2027-01-07 22:07:22.224+00'),
  ('00000000-0000-4000-8000-000000000002', '2ac43539-852a-4c4a-9fd7-d521e2d47860', '2', 'ohp', '40', '2', '62.4', 'female', '43.27', '63', 'DE', 'Köln', 'koln', 'db414e44-780f-466e-b157-7c8051ae51e7', '2027-01-02 22:30:00+00', '60', 'failed', '{"message": "This file is not a video. Sidejudge reads MP4, MOV and WebM.", "retryable": false}', NULL, NULL, NULL, NULL, NULL, '[]', '[]', 'false', 'false', 'false', NULL, 'private', 'false', NULL, '2027-01-07 22:07:19.615+00'),
  ('00000000-0000-4000-8000-000000000004', '2ac43539-852a-4c4a-9fd7-d521e2d47860', '5', 'squat', '110', '2', '62.4', 'female', '119', '63', 'DE', 'Köln', 'koln', 'db414e44-780f-466e-b157-7c8051ae51e7', '2027-01-04 22:30:00+00', '60', 'analysing', NULL, NULL, NULL, NULL, NULL, NULL, '[]', '[]', 'false', 'false', 'false', NULL, 'public', 'false', NULL, '2027-01-07 22:07:22.309+00'),
  ('00000000-0000-4000-8000-000000000001', '2ac43539-852a-4c4a-9fd7-d521e2d47860', '1', 'squat', '102.05828325', '2', '62.4', 'female', '110.41', '63', 'DE', 'Köln', 'koln', 'db414e44-780f-466e-b157-7c8051ae51e7', '2027-01-01 22:30:00+00', '60', 'scored', NULL, 'lifts/00000000-0000-4000-8000-000000000001/video.mp4', 'lifts/00000000-0000-4000-8000-000000000001/thumb.jpg', '7.7', '1', '83', '[{"cue": "Raise your chest and hips together.", "fault": "hipsRiseFirst", "title": "Hips rise first", "points": 9, "repIndices": [1]}, {"cue": "Keep the bar close and drive it in one line.", "fault": "barDrift", "title": "Bar drift", "points": 8, "repIndices": [1]}]', '[{"id": "score", "met": true, "detail": "The score is 83; the badge needs 70."}, {"id": "depth", "met": true, "detail": "Passed on every rep."}, {"id": "lockout", "met": true, "detail": "Passed on every rep."}, {"id": "reps", "met": true, "detail": "2 reps found."}, {"id": "bar", "met": true, "detail": "Your hands stayed where a bar keeps them."}, {"id": "visible", "met": true, "detail": "72% of your body was visible."}, {"id": "uncut", "met": true, "detail": "No cut was found in the video."}, {"id": "recordedInApp", "met": true, "detail": "The app''s live tracking matches the video."}, {"id": "original", "met": true, "detail": "This video is new."}]', 'true', 'false', 'true', 'Two plates 💪', 'public', 'false', '2027-01-07 22:07:21.789+00', '2027-01-07 22:07:19.395+00');

insert into notifications (id, user_id, type, actor_id, lift_id, comment_id, reaction, read, created_at) values
  ('a7a71f0d-c17a-4d6a-b1b6-36c5313f8732', '2ac43539-852a-4c4a-9fd7-d521e2d47860', 'analysis', NULL, '00000000-0000-4000-8000-000000000002', NULL, NULL, 'false', '2027-01-07 22:07:20.856+00'),
  ('0f8fcac8-711e-4064-a867-626e80917443', '2ac43539-852a-4c4a-9fd7-d521e2d47860', 'analysis', NULL, '00000000-0000-4000-8000-000000000001', NULL, NULL, 'false', '2027-01-07 22:07:21.659+00'),
  ('4f7a49d7-256f-4de4-9d91-c54d8ec0e038', '2ac43539-852a-4c4a-9fd7-d521e2d47860', 'follow', '0706c5c4-4d3b-433c-83a3-f41cf66d6c61', NULL, NULL, NULL, 'false', '2027-01-07 22:07:21.891+00'),
  ('075195ce-dc6e-454f-be42-55eaf666cce8', '2ac43539-852a-4c4a-9fd7-d521e2d47860', 'reaction', '0706c5c4-4d3b-433c-83a3-f41cf66d6c61', '00000000-0000-4000-8000-000000000001', NULL, 'fire', 'false', '2027-01-07 22:07:21.951+00'),
  ('4248618a-642a-4ca7-9801-68efa88a773e', '2ac43539-852a-4c4a-9fd7-d521e2d47860', 'comment', '0706c5c4-4d3b-433c-83a3-f41cf66d6c61', '00000000-0000-4000-8000-000000000001', 'ccd1c2e0-13d2-4945-a6fe-5a364b2ac970', NULL, 'false', '2027-01-07 22:07:22+00');

insert into reactions (lift_id, user_id, kind, created_at) values
  ('00000000-0000-4000-8000-000000000001', '0706c5c4-4d3b-433c-83a3-f41cf66d6c61', 'fire', '2027-01-07 22:07:21.944+00');

insert into rep_results (lift_id, rep_index, depth, lockout, depth_ok, lockout_ok, min_knee_angle, min_hip_angle, evidence, timing) values
  ('00000000-0000-4000-8000-000000000001', '0', 'pass', 'pass', 'true', 'true', '49', '47', '{"depth": {"tMs": 2267, "unit": "height", "margin": 0.08702849356900964}, "lockout": {"tMs": 3733, "unit": "deg", "margin": 16.754179847798866}}', '{"endMs": 3484, "pauseS": 0.198, "ascentS": 1.157, "startMs": 963, "descentS": 1.131, "ascentSpeed": 0.33016098275175915}'),
  ('00000000-0000-4000-8000-000000000001', '1', 'pass', 'pass', 'true', 'true', '49', '46', '{"depth": {"tMs": 5400, "unit": "height", "margin": 0.08614373222559502}, "lockout": {"tMs": 6733, "unit": "deg", "margin": 17.2994684585791}}', '{"endMs": 6487, "pauseS": 0.426, "ascentS": 0.886, "startMs": 4069, "descentS": 1.128, "ascentSpeed": 0.421758110300097}');

insert into reports (id, target_type, target_id, reporter_id, reason, status, created_at) values
  ('d2028adf-cc48-4928-a2ec-1ae522d5da27', 'lift', '00000000-0000-4000-8000-000000000001', '0706c5c4-4d3b-433c-83a3-f41cf66d6c61', 'Drawn lifter', 'open', '2027-01-07 22:07:22.153+00');

insert into search_terms (term, word, user_id, gym_id) values
  ('mira voss', '0', '2ac43539-852a-4c4a-9fd7-d521e2d47860', NULL),
  ('voss', '1', '2ac43539-852a-4c4a-9fd7-d521e2d47860', NULL),
  ('jon berg', '0', '0706c5c4-4d3b-433c-83a3-f41cf66d6c61', NULL),
  ('berg', '1', '0706c5c4-4d3b-433c-83a3-f41cf66d6c61', NULL),
  ('kim loud', '0', 'fb5ae5a1-2c2e-4e76-8bb3-1bc9a5b4c09d', NULL),
  ('loud', '1', 'fb5ae5a1-2c2e-4e76-8bb3-1bc9a5b4c09d', NULL),
  ('leaver', '0', 'e3764a35-b431-4ff5-a33f-f8d6b8a48719', NULL),
  ('iron hall', '0', NULL, 'db414e44-780f-466e-b157-7c8051ae51e7'),
  ('hall', '1', NULL, 'db414e44-780f-466e-b157-7c8051ae51e7');

insert into seen_videos (fingerprint) values
  ('51569a5b13cd1a0eaf29195f2ad76ddc0a4c16649781ccccff40dd81fefbbb29');

insert into sessions (id, user_id, generation, by_magic_link, refreshed_at, created_at) values
  ('110bdf48-d3a3-44cb-905f-809bf6fcb426', '2ac43539-852a-4c4a-9fd7-d521e2d47860', '0', 'false', '2027-01-07 22:07:18.265+00', '2027-01-07 22:07:18.265+00'),
  ('d0d84925-52b5-4a75-b8d5-85e0daeb2533', '0706c5c4-4d3b-433c-83a3-f41cf66d6c61', '0', 'false', '2027-01-07 22:07:18.438+00', '2027-01-07 22:07:18.438+00'),
  ('2bbc0e12-3435-46a7-907c-7b3370a301c0', 'fb5ae5a1-2c2e-4e76-8bb3-1bc9a5b4c09d', '0', 'false', '2027-01-07 22:07:18.549+00', '2027-01-07 22:07:18.549+00');

insert into upload_chunks (upload_id, part, index) values
  ('d928dcb6-2939-48b2-b18e-6136b4657870', 'video', '0'),
  ('cae22823-cd07-4a27-8634-533019faeb84', 'video', '0'),
  ('cd1723a2-27e2-4f70-be93-d1b7c997977c', 'video', '0');

insert into uploads (id, lift_id, video_bytes, thumbnail_bytes, landmarks_bytes, touched_at) values
  ('d928dcb6-2939-48b2-b18e-6136b4657870', '00000000-0000-4000-8000-000000000002', '9', '0', '0', '2027-01-07 22:07:19.905+00'),
  ('cae22823-cd07-4a27-8634-533019faeb84', '00000000-0000-4000-8000-000000000003', '2302', '0', '2', '2027-01-07 22:07:22.286+00'),
  ('cd1723a2-27e2-4f70-be93-d1b7c997977c', '00000000-0000-4000-8000-000000000004', '2302', '0', '0', '2027-01-07 22:07:22.451+00');

insert into users (id, email, email_confirmed_at, password_hash, display_name, name_key, avatar_key, sex, bodyweight_kg, height_cm, unit, country, town, gym_id, is_moderator, auto_save_to_library, muted_alerts, onboarded_at, created_at, deleted_at) values
  ('0706c5c4-4d3b-433c-83a3-f41cf66d6c61', 'jon@example.com', NULL, '$argon2id$v=19$m=19456,t=2,p=1$/2GQwygMVj8+fVjlQQUfqg$AN/F6tEuNb8bwg/jqOGtReeDLT+kxOI8JGFH5Sl0shQ', 'Jon Berg', 'jon berg', NULL, 'male', '93', NULL, 'kg', 'NO', NULL, NULL, 'false', 'true', '{}', '2027-01-07 22:07:18.463+00', '2027-01-07 22:07:18.433+00', NULL),
  ('fb5ae5a1-2c2e-4e76-8bb3-1bc9a5b4c09d', 'kim@example.com', NULL, '$argon2id$v=19$m=19456,t=2,p=1$m12icDuJ6SLupC5k7ZctlA$CLwBlrOm9hHywfgNjPwSk9WaAFgLDfbsLZ7sEvw37QQ', 'Kim Loud', 'kim loud', NULL, 'female', '62.4', NULL, 'kg', 'DE', NULL, NULL, 'false', 'true', '{}', '2027-01-07 22:07:18.571+00', '2027-01-07 22:07:18.545+00', NULL),
  ('2ac43539-852a-4c4a-9fd7-d521e2d47860', 'mira@example.com', NULL, '$argon2id$v=19$m=19456,t=2,p=1$9dmI84cCXDrBYbjquGV9jg$VPgc6eURCRcO7dBKLbp9FodRVhGoaCgdh6L+V/URi1k', 'Mira Voß', 'mira voss', 'users/2ac43539-852a-4c4a-9fd7-d521e2d47860/4ab1ca3d-f6c7-4f87-ac57-228121a07d94.jpg', 'female', '62.4', '168', 'lb', 'DE', 'Köln', 'db414e44-780f-466e-b157-7c8051ae51e7', 'true', 'false', '{follow}', '2027-01-07 22:07:18.353+00', '2027-01-07 22:07:18.25+00', NULL),
  ('e3764a35-b431-4ff5-a33f-f8d6b8a48719', 'leaver@example.com', NULL, '$argon2id$v=19$m=19456,t=2,p=1$E7DIxnnvJqRZG3VqTy8NBA$BhjwhWTPjL6zaismx/fQwpM0eaonniABT5E+xwv6yeg', 'Leaver', 'leaver', NULL, 'female', '62.4', NULL, 'kg', 'DE', NULL, NULL, 'false', 'true', '{}', '2027-01-07 22:07:18.64+00', '2027-01-07 22:07:18.615+00', '2027-01-07 22:07:22.487+00');

select setval('lifts_arrival_seq', 5);
select graphile_worker.add_job('analyse_lift', '{"liftId":"00000000-0000-4000-8000-000000000004"}', run_at => now() + interval '1 hour');
select graphile_worker.add_job('purge_account', '{"userId":"e3764a35-b431-4ff5-a33f-f8d6b8a48719"}', run_at => now() + interval '1 hour');
