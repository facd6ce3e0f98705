- reference: ST0166
  title: Equine groom
  sector: animals
  art: horse
  level: 2
  duration_months: 12
  includes_degree: false
  summary: Feed, groom and exercise horses on a working yard.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0166-v1-1

- reference: ST0167
  title: Senior equine groom
  sector: animals
  art: horse
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Oversee the care of a yard’s horses and guide its junior grooms.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0167-v1-0

- reference: ST0343
  title: Veterinary nurse
  sector: animals
  art: cat
  level: 3
  duration_months: 30
  includes_degree: false
  summary: Train in a vet practice to become a registered veterinary nurse.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0343-v1-2

- reference: ST0397
  title: Animal care and welfare assistant
  sector: animals
  art: rabbit
  level: 2
  duration_months: 12
  includes_degree: false
  summary: Feed, clean and handle animals in kennels, rescues or farm parks.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0397-v1-1

- reference: ST0398
  title: Animal training instructor
  sector: animals
  art: guide_dog
  level: 4
  duration_months: 24
  includes_degree: false
  summary: Train animals and teach people how to work with them.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0398-v1-1

- reference: ST0789
  title: Keeper and aquarist
  sector: animals
  art: giraffe
  level: 3
  duration_months: 24
  includes_degree: false
  summary: Care for the animals in a zoo or aquarium.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0789-v1-0

- reference: ST0943
  title: Dog groomer
  sector: animals
  art: poodle
  level: 2
  duration_months: 12
  includes_degree: false
  summary: Bathe, dry and trim dogs of every coat type.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0943-v1-1

- reference: ST1359
  title: Animal care and welfare manager
  sector: animals
  art: rabbit
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Plan the care of a centre’s animals and supervise its staff.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1359-v1-0
