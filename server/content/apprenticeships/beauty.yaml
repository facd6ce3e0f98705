- reference: ST0211
  title: Advanced beauty therapist
  sector: beauty
  art: lotion_bottle
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Move on to advanced facial and body treatments.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0211-v1-0

- reference: ST0213
  title: Hairdressing professional
  sector: beauty
  art: person_getting_haircut_medium_dark_skin_tone
  level: 2
  duration_months: 24
  includes_degree: false
  summary: Learn to cut, colour and style in a working salon.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0213-v1-2

- reference: ST0214
  title: Advanced and creative hair professional
  sector: beauty
  art: person_getting_haircut_medium_dark_skin_tone
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Build on your salon skills with creative cuts and complex colour.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0214-v2-0

- reference: ST0630
  title: Beauty therapist
  sector: beauty
  art: lotion_bottle
  level: 2
  duration_months: 15
  includes_degree: false
  summary: Give facials, waxing and other treatments in a salon or spa.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0630-v1-0

- reference: ST0635
  title: Nail services technician
  sector: beauty
  art: nail_polish_medium_skin_tone
  level: 2
  duration_months: 12
  includes_degree: false
  summary: Shape, strengthen and decorate clients’ nails.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0635-v1-0

- reference: ST0685
  title: Wellbeing and holistic therapist
  sector: beauty
  art: person_getting_massage_medium_light_skin_tone
  level: 3
  duration_months: 20
  includes_degree: false
  summary: Give massage and other relaxing treatments suited to each client.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0685-v1-1

- reference: ST0918
  title: Hair, wigs, make-up and prosthetics technician
  sector: beauty
  art: lipstick
  level: 3
  duration_months: 24
  includes_degree: false
  summary: Create performers’ looks, from period wigs to fake wounds.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0918-v2-0

- reference: ST1273
  title: Barbering professional
  sector: beauty
  art: barber_pole
  level: 2
  duration_months: 18
  includes_degree: false
  summary: Cut hair and shape beards in a working barbershop.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1273-v1-0
