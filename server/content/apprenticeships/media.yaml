- reference: ST0105
  title: Content creator
  sector: media
  art: selfie_medium_skin_tone
  level: 3
  duration_months: 15
  includes_degree: false
  summary: Plan, film and write social and web content for an employer.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0105-v2-0

- reference: ST0341
  title: 'Production assistant: screen and audio'
  sector: media
  art: clapper_board
  level: 3
  duration_months: 9
  includes_degree: false
  summary: Be the organiser who keeps a TV, film or radio production moving.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0341-v2-0

- reference: ST0345
  title: Digital community manager
  sector: media
  art: speech_balloon
  level: 4
  duration_months: 24
  includes_degree: false
  summary: Grow an online community and keep it friendly.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0345-v2-0

- reference: ST0488
  title: Junior animator
  sector: media
  art: dizzy
  level: 4
  duration_months: 18
  includes_degree: false
  summary: Animate characters and graphics in a working studio.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0488-v1-4

- reference: ST0696
  title: Post production technical operator
  sector: media
  art: film_projector
  level: 4
  duration_months: 12
  includes_degree: false
  summary: Prepare footage for editors and deliver the finished programme.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0696-v1-1

- reference: ST0792
  title: Junior production coordinator
  sector: media
  art: film_frames
  level: 4
  duration_months: 18
  includes_degree: false
  summary: Arrange the schedules, travel and paperwork for a screen production.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0792-v2-0

- reference: ST0925
  title: Junior advertising creative
  sector: media
  art: memo
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Come up with the ideas, words and images for adverts.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0925-v1-1

- reference: ST0940
  title: Audiovisual technician
  sector: media
  art: level_slider
  level: 5
  duration_months: 24
  includes_degree: false
  summary: Set up and run sound and video systems for venues and events.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0940-v1-0

- reference: ST1297
  title: Creative industries production technician
  sector: media
  art: movie_camera
  level: 3
  duration_months: 24
  includes_degree: false
  summary: Rig and operate lights, sound and video for shows and shoots.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1297-v2-0

- reference: ST1318
  title: Junior grip
  sector: media
  art: movie_camera
  level: 2
  duration_months: 24
  includes_degree: false
  summary: Set up the tracks, cranes and mounts that move a film camera.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1318-v1-0

- reference: ST1325
  title: 'Junior visual effects: VFX artist or assistant technical director'
  sector: media
  art: magic_wand
  level: 4
  duration_months: 18
  includes_degree: false
  summary: Create digital effects for films, television or games.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1325-v1-2

- reference: ST1340
  title: Advertising creative
  sector: media
  art: memo
  level: 6
  duration_months: 24
  includes_degree: false
  summary: Create whole advertising campaigns and pitch them to clients.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1340-v1-0

- reference: ST1490
  title: Journalist
  sector: media
  art: newspaper
  level: 6
  duration_months: 18
  includes_degree: false
  summary: Develop in-depth reporting skills to degree level in a newsroom.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1490-v2-0

- reference: ST1516
  title: Junior journalist
  sector: media
  art: newspaper
  level: 5
  duration_months: 14
  includes_degree: false
  summary: Find, check and publish news stories as a trainee reporter.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1516-v1-0
