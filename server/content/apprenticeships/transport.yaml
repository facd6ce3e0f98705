- reference: FA0010
  title: Rail (foundation)
  sector: transport
  art: high_speed_train
  level: 2
  duration_months: 8
  includes_degree: false
  summary: Learn how the railway works and how to stay safe on it.
  url: https://skillsengland.education.gov.uk/foundation-apprenticeships/FA0010-v1-0

- reference: ST0014
  title: Aviation maintenance mechanic
  sector: transport
  art: airplane
  level: 2
  duration_months: 18
  includes_degree: false
  summary: Service aircraft in a hangar, working to exact instructions.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0014-v1-2

- reference: ST0033
  title: 'Motor vehicle service and maintenance technician: light vehicle'
  sector: transport
  art: woman_mechanic_light_skin_tone
  level: 3
  duration_months: 36
  includes_degree: false
  summary: Service cars and vans, and track down their faults.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0033-v1-5

- reference: ST0068
  title: Heavy vehicle service and maintenance technician
  sector: transport
  art: woman_mechanic_light_skin_tone
  level: 3
  duration_months: 36
  includes_degree: false
  summary: Keep lorries and trailers safe and on the road.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0068-v1-5

- reference: ST0257
  title: Large goods vehicle (LGV) driver C + E
  sector: transport
  art: articulated_lorry
  level: 2
  duration_months: 13
  includes_degree: false
  summary: Gain your licence for articulated lorries and deliver loads safely.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0257-v1-4

- reference: ST0259
  title: Supply chain warehouse operative
  sector: transport
  art: package
  level: 2
  duration_months: 12
  includes_degree: false
  summary: Receive, store and pick goods using scanners and lifting equipment.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0259-v1-1

- reference: ST0274
  title: Seafarer (deck rating)
  sector: transport
  art: passenger_ship
  level: 2
  duration_months: 18
  includes_degree: false
  summary: Work on a ship’s deck, handling ropes and keeping lookout.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0274-v1-1

- reference: ST0313
  title: Procurement and supply chain practitioner
  sector: transport
  art: link
  level: 4
  duration_months: 18
  includes_degree: false
  summary: Find suppliers and agree good deals for what an organisation needs.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0313-v2-3

- reference: ST0317
  title: Rail engineering operative
  sector: transport
  art: railway_track
  level: 2
  duration_months: 15
  includes_degree: false
  summary: Do hands-on maintenance on track, trains or signals.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0317-v2-0

- reference: ST0318
  title: Rail engineering technician
  sector: transport
  art: railway_track
  level: 3
  duration_months: 36
  includes_degree: false
  summary: Find and fix faults in railway equipment.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0318-v1-2

- reference: ST0338
  title: 'Passenger transport driver: bus and coach or tram'
  sector: transport
  art: bus
  level: 2
  duration_months: 12
  includes_degree: false
  summary: Get licensed to carry passengers by bus, coach or tram.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0338-v1-2

- reference: ST0499
  title: Autocare technician
  sector: transport
  art: woman_mechanic_light_skin_tone
  level: 2
  duration_months: 30
  includes_degree: false
  summary: Fit tyres, brakes and batteries in a fast-moving service centre.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0499-v1-3

- reference: ST0548
  title: Supply chain leadership professional
  sector: transport
  art: link
  level: 6
  duration_months: 48
  includes_degree: true
  summary: Study for a degree while managing how goods are bought, made and moved.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0548-v1-0

- reference: ST0558
  title: Cabin crew
  sector: transport
  art: seat
  level: 3
  duration_months: 12
  includes_degree: false
  summary: Learn to keep airline passengers safe and well looked after.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0558-v1-1

- reference: ST0595
  title: Air traffic controller
  sector: transport
  art: airplane_departure
  level: 5
  duration_months: 15
  includes_degree: false
  summary: Learn to guide aircraft safely through the sky and around airports.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0595-v1-2

- reference: ST0842
  title: Officer of the watch (near coastal)
  sector: transport
  art: passenger_ship
  level: 3
  duration_months: 36
  includes_degree: false
  summary: Learn to navigate a vessel and run its bridge in coastal waters.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0842-v1-2

- reference: ST1025
  title: Urban driver
  sector: transport
  art: articulated_lorry
  level: 2
  duration_months: 12
  includes_degree: false
  summary: Drive a rigid lorry on deliveries around towns and cities.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1025-v1-1
