- reference: ST0395
  title: Watchmaker
  sector: arts
  art: ring
  level: 3
  duration_months: 24
  includes_degree: false
  summary: Take apart, repair and adjust the tiny workings of watches.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0395-v1-2

- reference: ST0439
  title: Jewellery, silversmithing, and allied trades professional
  sector: arts
  art: ring
  level: 3
  duration_months: 36
  includes_degree: false
  summary: Make and repair pieces in precious metal at a jeweller’s bench.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0439-v1-1

- reference: ST0541
  title: Fashion and textiles pattern cutter
  sector: arts
  art: dress
  level: 3
  duration_months: 22
  includes_degree: false
  summary: Turn a designer’s sketch into the flat shapes that make a garment.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0541-v1-1

- reference: ST0625
  title: Creative digital design professional
  sector: arts
  art: framed_picture
  level: 6
  duration_months: 36
  includes_degree: true
  summary: Design graphics, motion and interactive work to degree level.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0625-v1-0

- reference: ST0639
  title: Bespoke furniture maker
  sector: arts
  art: wood
  level: 3
  duration_months: 24
  includes_degree: false
  summary: Craft one-off pieces of furniture to order.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0639-v1-1

- reference: ST0654
  title: Fitted furniture design technician
  sector: arts
  art: chair
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Measure rooms and design kitchens, bedrooms and bathrooms to fit.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0654-v1-1

- reference: ST0782
  title: Curator
  sector: arts
  art: t_rex
  level: 7
  duration_months: 36
  includes_degree: false
  summary: Research a collection and create exhibitions from it.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0782-v1-2

- reference: ST0846
  title: Garment maker
  sector: arts
  art: dress
  level: 3
  duration_months: 24
  includes_degree: false
  summary: Sew complete, high-quality clothes from a pattern.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0846-v1-1

- reference: ST0916
  title: Scenic artist
  sector: arts
  art: artist_palette
  level: 3
  duration_months: 21
  includes_degree: false
  summary: Paint and texture scenery for stage and screen.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0916-v2-0

- reference: ST0982
  title: Furniture making operative
  sector: arts
  art: wood
  level: 2
  duration_months: 18
  includes_degree: false
  summary: Make and assemble furniture in a workshop or factory.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0982-v1-0

- reference: ST1371
  title: Model maker
  sector: arts
  art: straight_ruler
  level: 6
  duration_months: 36
  includes_degree: true
  summary: Build detailed models for designers, architects or film-makers.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1371-v1-0

- reference: ST1388
  title: Photographer
  sector: arts
  art: camera_with_flash
  level: 4
  duration_months: 18
  includes_degree: false
  summary: Shoot, light and edit photographs for clients.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1388-v1-1

- reference: ST1469
  title: Collections technician
  sector: arts
  art: t_rex
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Handle, pack and display precious objects in a museum or gallery.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1469-v1-0
