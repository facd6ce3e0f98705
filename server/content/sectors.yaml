- id: healthcare
  name: Healthcare
  art: ambulance
- id: care
  name: Care and community
  art: heart_hands
- id: technology
  name: Technology
  art: laptop
- id: engineering
  name: Engineering
  art: gear
- id: construction
  name: Construction
  art: building_construction
- id: science
  name: Science
  art: microscope
- id: finance
  name: Finance
  art: pound_banknote
- id: business
  name: Business
  art: briefcase
- id: law
  name: Law
  art: balance_scale
- id: education
  name: Education
  art: books
- id: public-service
  name: Public service
  art: police_car_light
- id: media
  name: Media
  art: clapper_board
- id: arts
  name: Arts and design
  art: artist_palette
- id: sport
  name: Sport and fitness
  art: soccer_ball
- id: hospitality
  name: Food and travel
  art: fork_and_knife_with_plate
- id: retail
  name: Retail
  art: shopping_bags
- id: transport
  name: Transport and logistics
  art: airplane
- id: environment
  name: Environment and land
  art: deciduous_tree
- id: animals
  name: Animals
  art: dog_face
- id: energy
  name: Energy and water
  art: high_voltage
- id: beauty
  name: Hair and beauty
  art: lipstick
